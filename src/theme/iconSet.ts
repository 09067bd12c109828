import createIconSet from '@expo/vector-icons/createIconSet';

import glyphMap from '../../assets/TappetIcons.json';

export const IconSet = createIconSet(
  glyphMap,
  'TappetIcons',
  require('../../assets/TappetIcons.ttf'),
);
