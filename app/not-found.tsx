import { DeadEnd } from "@/src/components/ui/dead-end";

export default function NotFoundRoute() {
  return (
    <DeadEnd
      tab="Blog"
      icon="unlink-outline"
      title="This link leads nowhere in the app"
      hint="Check that it was copied whole."
    />
  );
}
