# An SMS provider on loopback, driven by JSON lines on stdin and reporting on stdout. Net::SMPP does
# the framing and Encode the alphabets, so neither shares code with the server.
use strict;
use warnings;

use Encode qw(decode encode);
use IO::Select;
use JSON::PP qw(decode_json encode_json);
use Net::SMPP;

use constant { HAS_HEADER => 0x40, RECEIPT => 0x04, UCS2 => 8 };

$| = 1;
$SIG{PIPE} = 'IGNORE';
$SIG{__WARN__} = sub { warn @_ unless $_[0] =~ /reading .*from socket/ };

my $listener = Net::SMPP->new_listen('127.0.0.1', port => 0, async => 1) or die "listen: $!";
my $handles = IO::Select->new($listener, \*STDIN);
my ($bound_connection, $input, $reference) = (undef, '', 0);

sub report_event { print encode_json({@_}), "\n" }

# Splits by bytes, as a careless handset does, so a character can straddle two segments.
sub build_segments {
    my ($command) = @_;
    my $gsm = eval { encode('gsm0338', $command->{body}, Encode::FB_CROAK | Encode::LEAVE_SRC) };
    my $bytes = $gsm // encode('UTF-16BE', $command->{body});
    my ($single_size, $segment_size) = defined $gsm ? (160, 153) : (140, 134);
    my @payloads = length $bytes <= $single_size ? ($bytes) : unpack("(a$segment_size)*", $bytes);
    $reference++;

    report_event(event => 'segments', segments => [map {
        my $header = @payloads > 1 ? pack('C*', 5, 0, 3, $reference, scalar @payloads, $_) : '';
        +{
            esmClass => $header ? HAS_HEADER : 0,
            dataCoding => defined $gsm ? 0 : UCS2,
            hex => unpack('H*', $header . $payloads[$_ - 1]),
        };
    } 1 .. @payloads]);
}

my %command_handlers = (
    split => \&build_segments,
    deliver => sub {
        my ($command) = @_;
        $bound_connection->deliver_sm(
            source_addr => $command->{from},
            destination_addr => $command->{to},
            esm_class => $command->{esmClass},
            data_coding => $command->{dataCoding},
            short_message => pack('H*', $command->{hex}),
        );
    },
    accept => sub {
        my ($command) = @_;
        $bound_connection->submit_sm_resp(seq => $command->{sequenceNumber}, message_id => $command->{id});
    },
    receipt => sub {
        my ($command) = @_;
        $bound_connection->deliver_sm(
            destination_addr => '',
            esm_class => RECEIPT,
            short_message => "id:$command->{id} sub:001 dlvrd:001 submit date:2601050900 "
                . "done date:2601050901 stat:$command->{state} err:000 text:",
        );
    },
);

sub read_commands {
    sysread(STDIN, $input, 65536, length $input) or exit;
    while ($input =~ s/^(.*)\n//) {
        my $command = decode_json($1);
        $command_handlers{ $command->{command} }->($command);
    }
}

sub report_submission {
    my ($pdu) = @_;
    my $user_data = $pdu->{short_message};
    my ($header, $payload) = $pdu->{esm_class} & HAS_HEADER ? unpack('C/a a*', $user_data) : ('', $user_data);
    report_event(
        event => 'submission',
        sequenceNumber => $pdu->{seq},
        from => "$pdu->{source_addr}",
        to => "$pdu->{destination_addr}",
        registeredDelivery => $pdu->{registered_delivery},
        header => [unpack('C*', $header)],
        text => decode($pdu->{data_coding} == UCS2 ? 'UTF-16BE' : 'gsm0338', $payload),
    );
}

sub read_pdu {
    my ($connection) = @_;
    my $pdu = $connection->read_pdu or return $handles->remove($connection);
    my $name = $pdu->explain_cmd;
    if ($name eq 'bind_transceiver') {
        $bound_connection = $connection;
        $connection->bind_transceiver_resp(seq => $pdu->{seq}, system_id => 'provider');
        report_event(event => 'bind', interfaceVersion => $pdu->{interface_version});
    }
    report_submission($pdu) if $name eq 'submit_sm';
    report_event(event => 'acknowledgement', status => $pdu->{status}) if $name eq 'deliver_sm_resp';
    $connection->enquire_link_resp(seq => $pdu->{seq}) if $name eq 'enquire_link';
    $connection->unbind_resp(seq => $pdu->{seq}) if $name eq 'unbind';
}

report_event(event => 'listening', port => $listener->sockport);
while (my @ready_handles = $handles->can_read) {
    for my $handle (@ready_handles) {
        if    ($handle == $listener) { $handles->add(scalar $listener->accept) }
        elsif ($handle == \*STDIN)   { read_commands() }
        else                         { read_pdu($handle) }
    }
}
