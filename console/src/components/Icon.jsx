/** `path` comes from @mdi/js. */
const Icon = ({ path, size = 20, ...props }) => (
  <svg
    aria-hidden
    viewBox="0 0 24 24"
    width={size}
    height={size}
    fill="currentColor"
    style={{ flexShrink: 0 }}
    {...props}
  >
    <path d={path} />
  </svg>
);

export default Icon;
