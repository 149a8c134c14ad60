// A browser stacks modals freely, so a question is one too.
export {ModalLayer as DialogLayer} from './ModalLayer';
