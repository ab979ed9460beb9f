import { configure } from '@testing-library/react-native';
import failOnConsole from 'jest-fail-on-console';

failOnConsole();

// Fake time: long enough for a debounce and the request that follows it.
configure({ asyncUtilTimeout: 3000 });
