import { useTranslation } from "react-i18next";
import { StyleSheet, View } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { cancelTask, dismissTask } from "../../store/tasks";
import IconButton from "../common/IconButton";
import Progress from "../common/Progress";
import SaveReport from "./SaveReport";

/** A long job's progress, and then its report. It never blocks the screen. */
export default function TaskStatus({ name, label }) {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const task = useSelector((state) => state.tasks[name]);
  if (!task) return null;
  if (task.progress)
    return (
      <Progress label={label} {...task.progress} onCancel={() => dispatch(cancelTask(name))} />
    );
  return (
    <View style={styles.row}>
      <SaveReport summary={task.summary} />
      <IconButton
        icon="close"
        size={20}
        label={t("common.close")}
        onPress={() => dispatch(dismissTask(name))}
      />
    </View>
  );
}

const styles = StyleSheet.create({ row: { flexDirection: "row", alignItems: "flex-start" } });
