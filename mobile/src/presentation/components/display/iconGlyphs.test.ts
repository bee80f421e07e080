import libraryGlyphMap from '@react-native-vector-icons/material-design-icons/glyphmaps/MaterialDesignIcons.json';
import { codePointByIconName } from './iconGlyphs';

it("gives each icon the code point of the library's font", () => {
  expect(libraryGlyphMap).toMatchObject(codePointByIconName);
});
