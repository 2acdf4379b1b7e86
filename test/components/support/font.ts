/** Metro turns a font file into a number. */
export default 1;
