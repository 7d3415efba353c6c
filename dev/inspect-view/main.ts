import { formatErrorMessage } from '@camera-place-labeler/contracts/error-message';

import { inspectView } from './inspect-view';
import { createInspectCommand, type InspectOptions } from './options';

const command = createInspectCommand().parse();

inspectView(command.opts<InspectOptions>()).then(
  (report) => console.log(JSON.stringify(report, null, 2)),
  (error: unknown) => command.error(`error: ${formatErrorMessage(error)}`),
);
