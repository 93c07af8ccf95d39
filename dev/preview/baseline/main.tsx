import { useState } from 'react';
import { TextInput } from 'react-native';

import { renderRoot } from '../renderRoot';

/** The benchmark compares a keystroke in the app with a keystroke in this field. */
function BareTextInput() {
  const [text, setText] = useState('');
  return <TextInput aria-label="Baseline" value={text} onChangeText={setText} />;
}

renderRoot(<BareTextInput />);
