// Stands in for style sheets, which only Metro can load.
export default {};
