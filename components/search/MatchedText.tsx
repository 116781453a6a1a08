import { Text } from '@/components/ui/Text';
import { matchedRanges } from '@/core/search/highlight';

/** A name with the letters that the query matched in bold. */
export function MatchedText({ name, query }: { name: string; query: string }) {
  const ranges = matchedRanges(name, query);
  return (
    <Text variant="body">
      {name.slice(0, ranges[0]?.start)}
      {ranges.flatMap(({ start, end }, index) => [
        <Text key={start} variant="bodyBold">
          {name.slice(start, end)}
        </Text>,
        name.slice(end, ranges[index + 1]?.start),
      ])}
    </Text>
  );
}
