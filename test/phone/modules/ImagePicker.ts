/** Unless a test says otherwise, the person closes the gallery. It tells of a failure through `answer` too. */
export default {
  launchImageLibrary: (_options, answer) => answer({ didCancel: true }),
};
