/** The sheet's own input fails on the web, where the window itself shrinks for the keyboard. */
export { TextInput as BottleInput } from 'react-native';
