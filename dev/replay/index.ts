import { Command } from 'commander';

import { addAnalyzeFormCommand } from './analyzeFormCommand';
import { addAnalyzeStreamCommand } from './analyzeStreamCommand';
import { addBuildPlanCommand } from './buildPlanCommand';
import { addComputeReadinessCommand } from './computeReadinessCommand';
import { addImportRunsCommand } from './importRunsCommand';
import { printRefusal } from './output';

const program = new Command('replay')
  .description("Feeds recorded data through the app's services and prints one JSON value")
  .exitOverride();

addBuildPlanCommand(program);
addImportRunsCommand(program);
addAnalyzeStreamCommand(program);
addComputeReadinessCommand(program);
addAnalyzeFormCommand(program);

program.parseAsync().catch(printRefusal);
