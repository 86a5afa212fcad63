import { useCallback, useEffect, useState } from "react";
import { refusalOf } from "../../store/notice";
import openOnce from "../../store/openOnce";

/** `{ store }` once the library is open, or `{ refusal, retry? }` while it cannot be. */
export default function useOpenedStore() {
  const [state, setState] = useState({});

  const open = useCallback(function open() {
    const onWaitingForOtherTab = () => setState({ refusal: { code: "openInAnotherTab" } });
    const retry = () => {
      setState({});
      open();
    };
    openOnce({ onWaitingForOtherTab }).then(
      (store) => setState({ store }),
      (error) => setState({ refusal: refusalOf(error), retry })
    );
  }, []);

  useEffect(open, [open]);
  return state;
}
