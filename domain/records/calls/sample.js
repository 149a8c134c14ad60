export default {
  visitId: '6f1c2d3e-4a5b-4c6d-8e7f-901234567890',
  wasAt: '2025-03-10T14:00:00.000Z',
};

export const edit = {done: true};
