// For scripts that the font lacks, a browser would otherwise fall back to a plain serif.
export const fontStyle = ({ family, weight }) => ({
  fontFamily: `${family}, system-ui, sans-serif`,
  fontWeight: weight,
  fontSynthesis: "none"
});
