import type {FakeProtocol, FakeVehicle} from './FakeVehicle';
import {formatEcuResponse} from './formatEcuResponse';

const IDENTIFICATION = 'ELM327 v1.5';
const PROTOCOL_NUMBERS: Record<FakeProtocol, number> = {iso9141: 3, kwp: 5, can11: 6, can29: 7};

/** Echo, headers, line feeds and spaces, by the letter of their AT command. */
const DEFAULT_SETTINGS = {E: true, H: false, L: true, S: true};

/** The command interpreter of an ELM327. */
export class FakeElm327 {
  /** A clone that answers `?` to the echo, header, line feed and space commands. */
  rejectsSettings = false;

  private settings: Record<string, boolean> = {...DEFAULT_SETTINGS};
  private hasProtocol = false;

  constructor(private readonly vehicle: FakeVehicle) {}

  /** Returns everything that the adapter prints, prompt included. */
  runCommand(command: string): string {
    const echoLines = this.settings.E ? [command] : [];
    const lines = command.startsWith('AT')
      ? [this.runAtCommand(command.slice(2))]
      : this.runObdCommand(command);
    return [...echoLines, ...lines, '', '>'].join(this.settings.L ? '\r\n' : '\r');
  }

  private runAtCommand(command: string): string {
    const [, setting, state] = /^([EHLS])([01])$/.exec(command) ?? [];
    if (setting && !this.rejectsSettings) {
      this.settings[setting] = state === '1';
      return 'OK';
    }
    switch (command) {
      case 'Z':
        this.settings = {...DEFAULT_SETTINGS};
        this.hasProtocol = false;
        return IDENTIFICATION;
      case 'I':
        return IDENTIFICATION;
      case 'SP0':
        return 'OK';
      case 'DPN':
        return `A${this.hasProtocol ? PROTOCOL_NUMBERS[this.vehicle.protocol] : 0}`;
      default:
        return '?';
    }
  }

  private runObdCommand(command: string): string[] {
    const progressLines = this.hasProtocol ? [] : ['SEARCHING...'];
    this.hasProtocol ||= this.vehicle.isIgnitionOn;
    if (!this.hasProtocol) {
      return [...progressLines, 'UNABLE TO CONNECT'];
    }
    const lines = this.vehicle
      .answerRequest((command.match(/../g) ?? []).map(pair => parseInt(pair, 16)))
      .flatMap(response =>
        formatEcuResponse(response, this.vehicle.protocol, this.settings.H === true),
      )
      .map(line => (this.settings.S ? line : line.replaceAll(' ', '')));
    return [...progressLines, ...(lines.length > 0 ? lines : ['NO DATA'])];
  }
}
