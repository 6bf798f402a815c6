// The package ships no types. These cover the part that we use.
declare module "smpp" {
  import type { EventEmitter } from "node:events"
  import type { Socket } from "node:net"

  /** All optional, because a peer may end a PDU early. */
  export interface PduFields {
    command_status?: number
    system_id?: string
    password?: string
    interface_version?: number
    source_addr_ton?: number
    source_addr_npi?: number
    source_addr?: string
    dest_addr_ton?: number
    dest_addr_npi?: number
    destination_addr?: string
    esm_class?: number
    registered_delivery?: number
    data_coding?: number
    short_message?: Buffer
    message_payload?: Buffer
    message_id?: string
    receipted_message_id?: string
    message_state?: number
    sar_msg_ref_num?: number
    sar_total_segments?: number
    sar_segment_seqnum?: number
  }

  export interface Pdu extends PduFields {
    command: string
    command_status: number
    isResponse: () => boolean
    response: (fields?: PduFields) => Pdu
  }

  export interface Session extends EventEmitter<{ pdu: [Pdu]; error: [Error]; close: [] }> {
    /** Returns false if the socket is no longer writable. */
    send: (pdu: Pdu, handleResponse?: (response: Pdu) => void) => boolean
  }

  interface FieldDefinition {
    type: unknown
    filter?: unknown
  }

  interface CommandDefinition {
    id: number
    params: Record<string, FieldDefinition>
  }

  type StatusName =
    | "ESME_ROK"
    | "ESME_RINVCMDID"
    | "ESME_RINVDSTADR"
    | "ESME_RINVPASWD"
    | "ESME_RMSGQFUL"
    | "ESME_RSUBMITFAIL"
    | "ESME_RTHROTTLED"
    | "ESME_RX_T_APPN"

  const smpp: {
    Session: new (options: { socket: Socket }) => Session
    PDU: new (command: string, fields: PduFields) => Pdu
    commands: Record<"deliver_sm" | "submit_sm", CommandDefinition>
    tlvs: { message_payload: FieldDefinition }
    errors: Record<StatusName, number>
    addCommand: (name: string, definition: CommandDefinition) => void
    addTLV: (name: string, definition: FieldDefinition) => void
    gsmCoder: {
      encode: (text: string, languageId: number) => Buffer
      decode: (septets: Buffer, languageId: number) => string
    }
  }
  export default smpp
}
