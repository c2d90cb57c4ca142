export { installEngines as default } from '../../scripts/tools';
