/** The backgrounds of the Shop's category pictures, repeated in this order. */
export const CATEGORY_TINTS = ['#E3EEEB', '#F8E7E1', '#E3EAF4', '#F4EADB', '#EAEBEE', '#E0EEF7'];
