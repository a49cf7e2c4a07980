import { configure } from '@testing-library/react-native';

// On a new machine, a screen's first drawing includes compiling it.
configure({ asyncUtilTimeout: 60_000 });
