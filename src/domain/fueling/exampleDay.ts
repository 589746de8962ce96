import { computeSum } from '../math/statistics';

const MEAL_NAMES = ['breakfast', 'morning', 'lunch', 'afternoon', 'dinner'] as const;
type MealName = (typeof MEAL_NAMES)[number];

/** One portion of each food. `amount` is in pieces, grams or millilitres, as its text says. */
const PORTIONS = {
  oats: { amount: 10, carbsG: 6 },
  jamToast: { amount: 1, carbsG: 25 },
  honeyBread: { amount: 1, carbsG: 25 },
  juice: { amount: 10, carbsG: 1 },
  bagel: { amount: 1, carbsG: 50 },
  simit: { amount: 1, carbsG: 55 },
  banana: { amount: 1, carbsG: 25 },
  rice: { amount: 50, carbsG: 14 },
  bread: { amount: 1, carbsG: 15 },
  sportsDrink: { amount: 250, carbsG: 15 },
  compote: { amount: 1, carbsG: 30 },
  raisins: { amount: 10, carbsG: 8 },
  pasta: { amount: 50, carbsG: 15 },
  ricePudding: { amount: 1, carbsG: 25 },
  sutlac: { amount: 1, carbsG: 45 },
};
type Food = keyof typeof PORTIONS;

type MenuItem = [meal: MealName, food: Food, portionCount: number];

/** Each menu holds about 560 g, and is scaled to the target. */
const MENUS = {
  british: [
    ['breakfast', 'oats', 8],
    ['breakfast', 'jamToast', 2],
    ['breakfast', 'juice', 35],
    ['morning', 'bagel', 1],
    ['morning', 'banana', 1],
    ['lunch', 'rice', 8],
    ['lunch', 'bread', 2],
    ['afternoon', 'sportsDrink', 2],
    ['afternoon', 'raisins', 4],
    ['dinner', 'pasta', 8],
    ['dinner', 'ricePudding', 1],
  ],
  turkish: [
    ['breakfast', 'honeyBread', 3],
    ['breakfast', 'juice', 35],
    ['morning', 'simit', 1],
    ['morning', 'banana', 1],
    ['lunch', 'rice', 8],
    ['lunch', 'bread', 2],
    ['lunch', 'compote', 1],
    ['afternoon', 'raisins', 4],
    ['dinner', 'pasta', 8],
    ['dinner', 'sutlac', 1],
  ],
} satisfies Record<string, MenuItem[]>;
export type Cuisine = keyof typeof MENUS;

export interface ExampleMeal {
  name: MealName;
  carbsG: number;
  items: { food: Food; amount: number; carbsG: number }[];
}

/**
 * Rounds the largest portions first and carries each rounding error to the next food. The last is
 * juice, at 1 g a portion, so the total is exact.
 */
function scaleMenu(menu: readonly MenuItem[], targetG: number): Map<Food, number> {
  const menuG = computeSum(menu.map(([, food, count]) => count * PORTIONS[food].carbsG));
  const largestFirst = [...menu].sort(([, a], [, b]) => PORTIONS[b].carbsG - PORTIONS[a].carbsG);
  const portionCounts = new Map<Food, number>();
  let shortfallG = 0;
  for (const [, food, menuCount] of largestFirst) {
    const { carbsG } = PORTIONS[food];
    shortfallG += (menuCount * carbsG * targetG) / menuG;
    const portionCount = Math.max(0, Math.round(shortfallG / carbsG));
    shortfallG -= portionCount * carbsG;
    portionCounts.set(food, portionCount);
  }
  return portionCounts;
}

export function buildExampleDay(targetG: number, cuisine: Cuisine): ExampleMeal[] {
  const menu: readonly MenuItem[] = MENUS[cuisine];
  const portionCounts = scaleMenu(menu, targetG);
  return MEAL_NAMES.map((name) => {
    const items = menu
      .filter(([meal]) => meal === name)
      .map(([, food]) => {
        const portionCount = portionCounts.get(food) ?? 0;
        const { amount, carbsG } = PORTIONS[food];
        return { food, amount: amount * portionCount, carbsG: carbsG * portionCount };
      })
      .filter(({ amount }) => amount > 0);
    return { name, items, carbsG: computeSum(items.map(({ carbsG }) => carbsG)) };
  }).filter(({ items }) => items.length > 0);
}
