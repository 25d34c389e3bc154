import { configure } from '@testing-library/react-native';

// Recognition runs on the test's own thread, so a screen can take seconds to appear.
configure({ asyncUtilTimeout: 15_000 });
