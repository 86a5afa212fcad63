/** The text style for one of FONTS. The system fills in scripts that the font lacks. */
export const fontStyle = ({ family }) => ({ fontFamily: family });
