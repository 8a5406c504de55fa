import { afterEach } from 'vitest';
import { yieldToTestRunner } from './yieldToTestRunner';

afterEach(yieldToTestRunner);
