import BookOpen from "lucide-react-native/icons/book-open";
import PenLine from "lucide-react-native/icons/pen-line";
import ScanLine from "lucide-react-native/icons/scan-line";

export const KIND_ICONS = { pages: ScanLine, ebook: BookOpen, notes: PenLine };
