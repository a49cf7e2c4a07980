import { useState } from 'react';
import { useSignal } from '@/hooks/useSignal';
import { chooseSheet, chosenSheet } from '@/services/plans/chosenSheet';

/** The image for a new plan. `choose` resolves to whether there is a new one; `problem` says why one was refused. */
export function useChosenSheet() {
  const sheet = useSignal(chosenSheet);
  const [problem, setProblem] = useState(null);

  function choose() {
    setProblem(null);
    return chooseSheet().catch((error) => {
      setProblem(error.message);
      return false;
    });
  }

  return { sheet, problem, choose, forget: () => chosenSheet.set(null) };
}
