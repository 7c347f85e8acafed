export const text = {};

const DeskPage = () => null;

export default DeskPage;
