import { format } from "date-fns/format";
import type { PostSummary } from "@/src/lib/wordpress/post.types";

export const publishedOn = ({ publishedAt }: PostSummary) => format(publishedAt, "d MMMM yyyy");
