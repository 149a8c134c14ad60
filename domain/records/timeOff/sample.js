export default {firstDay: '2025-03-17', lastDay: '2025-03-21', note: 'Holiday'};
