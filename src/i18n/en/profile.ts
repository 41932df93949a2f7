export default {
  errors: {},
};
