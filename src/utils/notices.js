// Questions and toasts, which any code may raise. NoticeOutlet draws them.
let notices = {questions: [], toast: null, outlets: []};
const listeners = new Set();

const update = change => {
  notices = {...notices, ...change};
  listeners.forEach(listener => listener());
};

export const readNotices = () => notices;

export const watchNotices = listener => {
  listeners.add(listener);
  return () => listeners.delete(listener);
};

// A sheet covers the whole app, so the outlet that opened last does the drawing.
// A toast that only confirms something would hide the sheet's rows, so it goes.
export const openOutlet = id => {
  const {toast} = notices;
  update({
    outlets: [...notices.outlets, id],
    toast: toast?.action || toast?.tone ? toast : null,
  });
  return () => update({outlets: notices.outlets.filter(other => other !== id)});
};

// Resolves to the chosen value, or to null when cancelled.
export const askChoice = options =>
  new Promise(resolve => {
    const question = {
      ...options,
      answer: value => {
        update({
          questions: notices.questions.filter(other => other !== question),
        });
        resolve(value);
      },
    };
    update({questions: [...notices.questions, question]});
  });

export const confirmAction = async ({action, danger, ...options}) =>
  (await askChoice({
    tone: danger ? 'danger' : 'info',
    choices: [
      {label: action, value: true, variant: danger ? 'danger' : 'primary'},
    ],
    ...options,
  })) === true;

export const showToast = (message, options) =>
  update({toast: {message, ...options}});

export const hideToast = () => update({toast: null});

// Runs an action that has no form of its own, so that its failure is still shown.
export const showingFailure = async action => {
  try {
    return await action();
  } catch (error) {
    showToast(error.message, {tone: 'danger'});
  }
};
