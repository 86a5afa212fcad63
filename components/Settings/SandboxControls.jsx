import { useEffect, useState } from "react";
import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch } from "react-redux";
import { SANDBOX_OUTCOMES } from "../../services/billing/createSandboxBilling.js";
import { simulateOutcome } from "../../store/premium";
import Chip from "../common/Chip";
import Label from "../common/Label";

export default function SandboxControls() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const [chosen, setChosen] = useState(SANDBOX_OUTCOMES[0]);

  useEffect(() => {
    dispatch(simulateOutcome(chosen));
  }, [chosen, dispatch]);

  return (
    <View>
      <Label kind="caption" color="softText" centered>
        {t("premium.simulate")}
      </Label>
      <View style={styles.chips}>
        {SANDBOX_OUTCOMES.map((outcome) => (
          <Chip
            key={outcome}
            label={t(`premium.outcome.${outcome}`)}
            isChosen={outcome === chosen}
            onPress={() => setChosen(outcome)}
          />
        ))}
      </View>
    </View>
  );
}

const styles = StyleSheet.create({
  chips: { flexDirection: "row", flexWrap: "wrap", justifyContent: "center", columnGap: 6 }
});
