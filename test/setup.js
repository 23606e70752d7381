import { setTimeZone } from './timeZone';

afterEach(() => setTimeZone());
