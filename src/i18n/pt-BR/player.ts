import type {player as en} from '../en/player';
import type {Translation} from '../translation';

export const player: Translation<typeof en> = {
  eventTitle: 'Momento importante',
  segmentTitle: 'Vídeo da viagem',
  play: 'Reproduzir',
  pause: 'Pausar',
  replay: 'Ver de novo',
  previous: 'Vídeo anterior',
  next: 'Próximo vídeo',
  rewind: 'Voltar {{skipS}} segundos',
  forward: 'Avançar {{skipS}} segundos',
  position: 'Posição no vídeo',
  fullScreen: 'Tela cheia',
  exitFullScreen: 'Sair da tela cheia',
  showControls: 'Mostrar controles',
  hideControls: 'Ocultar controles',
  showCamera: {road: 'Ver a via', cabin: 'Ver a cabine'},
  cloudCopy: 'Da nuvem',
  checkCloud: 'Verificar de novo',
  protect: 'Proteger',
  protected: 'Protegido',
  protection: {
    added: 'O vídeo original não será sobrescrito',
    removed: 'O vídeo original agora pode ser sobrescrito',
    failed: 'Não foi possível alterar a proteção',
  },
  export: 'Exportar',
  exportFailed: {
    title: 'Vídeo não exportado',
    local: 'Veja se o celular tem espaço livre e tente de novo.',
    cloud: 'Ele está só na nuvem. Confira a conexão e tente de novo.',
  },
  deletion: {
    title: 'Excluir este vídeo?',
    local: 'Ele será excluído deste celular e não tem cópia na nuvem.',
    cloud: 'Ele será excluído deste celular, assim como qualquer cópia na nuvem.',
    cabin: 'Isso vale para as duas câmeras.',
    protected: 'Este vídeo está protegido',
    keepsRoute: 'A rota e as fotos serão mantidas.',
    keepsEvent: 'O momento importante será mantido.',
    confirm: 'Excluir vídeo',
    done: 'Vídeo excluído',
    failed: 'Não foi possível excluir. Tente de novo.',
    in_use:
      'Um momento importante desta viagem ainda está sendo salvo. Tente de novo em um minuto.',
  },
  problems: {
    saving: {title: 'Salvando o vídeo', message: 'Ele aparece aqui assim que ficar pronto.'},
    not_recorded: {
      title: 'Este momento não tem vídeo',
      message: 'A câmera não estava gravando. A rota e as medições foram salvas.',
    },
    not_uploaded: {
      title: 'O vídeo ainda não está na nuvem',
      message: 'Se o celular que gravou ainda liga, conecte-o à internet e abra o app nele.',
    },
    overwritten: {
      title: 'Este vídeo foi sobrescrito',
      message: 'Ele deu lugar a gravações mais novas. Proteja um vídeo para mantê-lo.',
    },
    deleted: {title: 'Este vídeo foi excluído', message: 'A rota continua aqui.'},
    missing: {
      title: 'Vídeo indisponível',
      message: 'Ele não está neste celular nem na nuvem. A rota continua aqui.',
    },
    damaged: {
      title: 'Este vídeo está danificado',
      message: 'Não é possível reproduzi-lo. Os outros vídeos da viagem não foram afetados.',
    },
    offline: {
      title: 'Sem conexão',
      message: 'Este vídeo está só na nuvem. Ele começa assim que a conexão voltar.',
    },
    unreachable: {title: 'Não foi possível carregar o vídeo', message: 'Ele está só na nuvem.'},
  },
  notFound: {title: 'Esta gravação não existe mais', message: 'Ela foi excluída ou expirou.'},
  duringTrip: {
    title: 'Viagem em andamento',
    message: 'Você pode ver os vídeos depois de encerrar a viagem.',
  },
};
