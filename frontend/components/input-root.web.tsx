// Neither library needs a root in a browser, and leaving them out keeps the first screen small.
export { View as InputRoot } from 'react-native';
