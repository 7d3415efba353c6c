import { setUpTests } from 'react-native-reanimated';

// expo-router/testing-library substitutes Reanimated's mock, which evaluates no animated style.
jest.mock('react-native-reanimated/mock', () => jest.requireActual('react-native-reanimated'));

setUpTests();
