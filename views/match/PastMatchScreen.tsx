import { NewMatchForm } from "./NewMatchForm";

export const PastMatchScreen = () => <NewMatchForm isPastMatch />;
