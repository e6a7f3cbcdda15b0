import { useRef } from 'react';

interface FormulaTyping {
  /** The props for the input that shows one of the texts. */
  inputOf: (index: number) => {
    value: string;
    onChange: (text: string) => void;
    onFocus: () => void;
    onCursorMove: (position: number) => void;
  };
  typeFormula: (formula: string) => void;
}

/** Lets one set of formula keys type into several inputs, wherever the cursor last was. */
export function useFormulaTyping(
  texts: string[],
  onChange: (texts: string[]) => void,
): FormulaTyping {
  const focused = useRef(0);
  const cursors = useRef(new Map<number, number>());

  function setText(changed: number, text: string): void {
    onChange(texts.map((each, index) => (index === changed ? text : each)));
  }

  return {
    inputOf: (index) => ({
      value: texts[index] ?? '',
      onChange: (text) => setText(index, text),
      onFocus() {
        focused.current = index;
      },
      onCursorMove: (position) => cursors.current.set(index, position),
    }),

    typeFormula(formula) {
      const index = focused.current;
      const text = texts[index] ?? '';
      const cursor = cursors.current.get(index) ?? text.length;
      cursors.current.set(index, cursor + formula.length);
      setText(index, text.slice(0, cursor) + formula + text.slice(cursor));
    },
  };
}
