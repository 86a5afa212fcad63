import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";
import listenForShares from "../../platform/listenForShares";
import { notifyFailure } from "../../store/notice";
import { receiveShare } from "../../store/saving";
import SaveSheet from "./SaveSheet";

/** Shows the Save sheet over any screen, for one share after another. */
export default function ShareInbox() {
  const dispatch = useDispatch();
  const share = useSelector((state) => state.saving.shares[0]);
  useEffect(
    () =>
      listenForShares({
        onShare: (incoming) => dispatch(receiveShare(incoming)),
        onError: (error) => dispatch(notifyFailure(error))
      }),
    [dispatch]
  );
  return share ? <SaveSheet key={share.id} share={share} /> : null;
}
