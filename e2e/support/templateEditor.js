/** What an administrator does on a handheld, starting from the Templates tab. */
export async function administratorOn(handheld, account = { username: 'admin' }) {
  const { page } = handheld;
  const box = (name) => page.getByRole('textbox', { name, exact: true });

  /** Sets the fields of the open question. */
  async function setQuestion({ text, type, options, min, max, optional }) {
    if (text) await box('Wording').fill(text);
    if (type) await handheld.choose('Answer type', type);
    if (options) await box('Options').fill(options.join('\n'));
    if (min) await box('Min').fill(min);
    if (max) await box('Max').fill(max);
    if (optional) await handheld.option('Must it be answered?', 'Optional').click();
  }

  await handheld.signIn(account, account.password);
  await handheld.tab('Templates').click();

  return {
    ...handheld,
    box,
    editTemplate: (name) => handheld.text(name).click(),

    async addQuestion(fields) {
      await handheld.tap('Add question');
      await setQuestion(fields);
    },

    async editQuestion(number, fields = {}) {
      await handheld.tap(new RegExp(`^${number}\\. `));
      await setQuestion(fields);
    },

    async saveVersion(version) {
      await handheld.tap('Save');
      await handheld.tap(version === 1 ? 'Save and activate' : `Save version ${version}`);
      await handheld.button('New template').waitFor();
    },
  };
}
