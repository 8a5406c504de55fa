// Usage: npm run kit
import { describeKit } from '../art/describeKit';

console.log(describeKit());
