import { View } from "react-native";
import {
  CalendarIcon,
  IconAction,
  Segments,
  type SegmentsProps,
  layout,
} from "../../../components";

interface DateSegmentsProps<Value> extends SegmentsProps<Value> {
  calendarLabel: string;
  onOpenCalendar: () => void;
}

/** Common dates as segments, and a calendar button that is highlighted for any other value. */
export const DateSegments = <Value,>({
  calendarLabel,
  onOpenCalendar,
  ...segmentsProps
}: DateSegmentsProps<Value>) => {
  const isCustom = !segmentsProps.values.some((value) => value === segmentsProps.selectedValue);
  return (
    <View style={layout.row}>
      <View style={layout.fill}>
        <Segments {...segmentsProps} />
      </View>
      <IconAction
        icon={CalendarIcon}
        label={calendarLabel}
        tone={isCustom ? "onFill" : "secondary"}
        fill={isCustom ? "accent" : "card"}
        accessibilityState={{ selected: isCustom }}
        onPress={onOpenCalendar}
      />
    </View>
  );
};
