// A thread does not inherit its parent's TypeScript loader, so this entry is plain JavaScript.
import { register } from 'tsx/esm/api';

register();
const { loadTasks } = await import('./tasks.ts');
const tasks = await loadTasks();

export default ({ name, input }) => tasks[name](...input);
