// Interpolations for styled components.

export function getColor(name) {
  return ({theme}) => theme.colors[name];
}

export function getPaperColor(name) {
  return ({theme}) => theme.paper.colors[name];
}
