import type { session as en } from '../en/session';

export const session: typeof en = {
  steps: { title: 'Antrenman', repeat: '{{count}} tekrar' },
  change: { title: 'Önceden: {{original}}' },
  missed: 'Bu antrenman kaçtı, dert etme. Sonraki günlere asla eklenmez.',
  runs: {
    title: 'Koşun',
    unlink: 'Bu antrenmana sayma',
    candidatesTitle: 'Bunlardan biri miydi?',
    link: 'Bunu say',
  },
  actions: {
    didIt: 'Koştum',
    move: 'Taşı ya da yer değiştir',
    moveHint: 'Bu haftanın başka bir gününe',
    tuneUp: 'Hazırlık yarışına çevir',
    tuneUpHint: 'Öncesi ve sonrası hafifler, sonucu tempolarını günceller',
    cancelTuneUp: 'Hazırlık yarışını iptal et',
  },
  move: {
    title: 'Taşı ya da yer değiştir',
    days: 'Gün',
    reassurance: 'Zorlu günler yan yana gelmez, yarış tarihin değişmez.',
    freeDay: 'Boş gün',
    swapWith: '{{session}} ile yer değiştir',
  },
  tuneUp: {
    title: 'Hazırlık yarışı',
    distance: 'Yarış mesafesi',
    hint: 'En fazla {{maxDistance}}; bu haftaki uzun koşun kadar.',
    invalidDistance: 'Mesafeyi sayı olarak yaz; örneğin 10 ya da 6,2.',
  },
  notFound: {
    title: 'O gün antrenman yok',
    message: 'Sen açtıktan sonra planın değişti.',
  },
};
