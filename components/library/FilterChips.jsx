import { useTranslation } from "react-i18next";
import { StyleSheet } from "react-native";
import { useDispatch, useSelector } from "react-redux";
import { MEDIA_TYPE_ICONS } from "../../constants/mediaTypes.js";
import { setFilter } from "../../store/browsing";
import { useCollectionsQuery } from "../../store/queries";
import Chip from "../common/Chip";
import ChipRow from "../common/ChipRow";

export default function FilterChips() {
  const { t } = useTranslation();
  const dispatch = useDispatch();
  const filter = useSelector((state) => state.browsing.filter);
  const { data: collections = [] } = useCollectionsQuery();

  const toggle = (key, value) => ({
    isChosen: filter[key] === value,
    onPress: () =>
      dispatch(setFilter({ ...filter, [key]: filter[key] === value ? undefined : value }))
  });

  return (
    <ChipRow style={styles.row}>
      <Chip
        label={t("library.all")}
        isChosen={!filter.mediaType && !filter.collectionId}
        onPress={() => dispatch(setFilter({}))}
      />
      {Object.entries(MEDIA_TYPE_ICONS).map(([mediaType, icon]) => (
        <Chip
          key={mediaType}
          isCompact
          icon={icon}
          label={t(`filter.${mediaType}`)}
          {...toggle("mediaType", mediaType)}
        />
      ))}
      {collections.map(({ id, name }) => (
        <Chip key={id} label={name} {...toggle("collectionId", id)} />
      ))}
    </ChipRow>
  );
}

const styles = StyleSheet.create({ row: { marginVertical: 6 } });
