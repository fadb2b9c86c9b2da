/** The keys of `Messages` at every depth, less the singular forms that Chinese lacks. */
type Translation<Messages> = {
  [
    Key in Exclude<keyof Messages, `${string}_one`>
  ]: Messages[Key] extends string ? string : Translation<Messages[Key]>;
};

/** Makes a missing or surplus Chinese key a type error. */
export function defineMessages<const Messages>(messages: {
  en: Messages;
  zh: Translation<NoInfer<Messages>>;
}) {
  return messages;
}
