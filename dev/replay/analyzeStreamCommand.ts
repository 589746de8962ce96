import { Option, type Command } from 'commander';

import { assessRun } from '@/domain/coach/assessRun';
import { analyzeRecording } from '@/domain/runs/analyzeRecording';
import { BEST_DISTANCES } from '@/domain/runs/types';
import type { DistanceUnit } from '@/domain/units/distance';
import { describeCoachNote } from '@/i18n/describeCoachNote';
import { createFormatter } from '@/i18n/formatter';
import { i18n } from '@/i18n/i18n';
import type { Language } from '@/i18n/language';

import { printJson } from './output';
import { readStreamFile } from './readStreamFile';

interface AnalyzeStreamOptions {
  streamFile: string;
  language: Language;
  unit: DistanceUnit;
}

export function addAnalyzeStreamCommand(program: Command): void {
  program
    .command('analyze-stream')
    .description("Prints one run's best efforts and coach note")
    .requiredOption('--stream-file <path>', 'CSV with elapsed_sec, distance_m and heart_rate')
    .addOption(new Option('--language <code>', 'of the note').choices(['en', 'tr']).default('en'))
    .addOption(new Option('--unit <unit>', 'of the note').choices(['km', 'mi']).default('km'))
    .action((options: AnalyzeStreamOptions) => printJson(analyzeStream(options)));
}

/** Bypasses the import, which drops a run whose GPS jumps make its totals impossible. */
function analyzeStream({ streamFile, language, unit }: AnalyzeStreamOptions): object {
  const { totals, detail } = analyzeRecording(readStreamFile(streamFile), 0);
  const assessment = assessRun({ run: { ...totals, ...detail }, session: null, earlierRuns: [] });
  const { headline, body, tip } = describeCoachNote(
    { ...assessment, variantIndex: 0 },
    { t: i18n.getFixedT(language), formatter: createFormatter(language, unit) },
  );
  return {
    bestEffortsSec: Object.fromEntries(
      BEST_DISTANCES.map((distance) => [
        distance,
        detail.bestEfforts.find((effort) => effort.distance === distance)?.durationSec ?? null,
      ]),
    ),
    coachNote: `${headline}. ${body} ${tip}`,
    finding: assessment.finding,
  };
}
