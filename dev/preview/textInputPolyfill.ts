import { TextInput } from 'react-native';

// @gorhom/bottom-sheet calls this on blur. react-native-web has it only under its former name.
Object.assign(TextInput.State, {
  currentlyFocusedInput: () => TextInput.State.currentlyFocusedField(),
});
