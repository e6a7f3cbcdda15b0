/** Stands in for each of Lucide's icons. No test looks at one, and they are much of every screen's tree. */
export default function BlankIcon() {
  return null;
}
