import { run } from './run';
import { installTools } from './tools';

installTools();
for (const step of ['lint', 'types', 'test:unit', 'test:native', 'test:browser']) run(`npm run -s ${step}`);
