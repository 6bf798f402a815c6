CREATE TABLE "account_codes" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"code_hash" text NOT NULL,
	"failed_attempt_count" integer DEFAULT 0 NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "account_codes_tenant_id_agent_id_pk" PRIMARY KEY("tenant_id","agent_id")
);
--> statement-breakpoint
ALTER TABLE "account_codes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sessions" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"refresh_token_hash" text,
	"previous_refresh_token_hash" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "sessions_tenant_id_id_pk" PRIMARY KEY("tenant_id","id"),
	CONSTRAINT "sessions_refresh_token_unique" UNIQUE("refresh_token_hash"),
	CONSTRAINT "sessions_previous_refresh_token_unique" UNIQUE("previous_refresh_token_hash")
);
--> statement-breakpoint
ALTER TABLE "sessions" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "audit_entries" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"actor_agent_id" uuid NOT NULL,
	"action" text NOT NULL,
	"subject" text NOT NULL,
	"changes" jsonb DEFAULT '[]'::jsonb NOT NULL,
	CONSTRAINT "audit_entries_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "audit_entries" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "call_events" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"task_id" text NOT NULL,
	"sequence" integer NOT NULL,
	"from_state" text,
	"to_state" text NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"detail" jsonb DEFAULT '{}'::jsonb NOT NULL,
	CONSTRAINT "call_events_tenant_id_call_id_sequence_pk" PRIMARY KEY("tenant_id","call_id","sequence")
);
--> statement-breakpoint
ALTER TABLE "call_events" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "call_quality_samples" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"at" timestamp (3) with time zone NOT NULL,
	"round_trip_ms" real NOT NULL,
	"jitter_ms" real NOT NULL,
	"loss_ratio" real NOT NULL,
	"mos" real NOT NULL,
	CONSTRAINT "call_quality_samples_tenant_id_call_id_at_pk" PRIMARY KEY("tenant_id","call_id","at")
);
--> statement-breakpoint
ALTER TABLE "call_quality_samples" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "call_records" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"task_id" text NOT NULL,
	"origin" text DEFAULT 'initial' NOT NULL,
	"direction" text NOT NULL,
	"from_e164" text,
	"to_e164" text NOT NULL,
	"customer_e164" text GENERATED ALWAYS AS (case when direction = 'inbound' then from_e164 else to_e164 end) STORED,
	"number_id" uuid NOT NULL,
	"queue_id" uuid,
	"customer_id" uuid,
	"agent_id" uuid,
	"node_id" uuid,
	"state" text NOT NULL,
	"started_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"answered_at" timestamp (3) with time zone,
	"ended_at" timestamp (3) with time zone,
	"last_activity_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"duration_sec" integer DEFAULT 0 NOT NULL,
	"recorded" boolean DEFAULT false NOT NULL,
	"recording_file_key" text,
	"voicemail_file_key" text,
	"avg_mos" numeric(3, 2),
	"end_reason" text,
	"follow_up_call_id" uuid,
	CONSTRAINT "call_records_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "call_records" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "carrier_link_statuses" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"link" text NOT NULL,
	"status" text NOT NULL,
	"reason" text,
	"changed_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "carrier_link_statuses_tenant_id_link_pk" PRIMARY KEY("tenant_id","link")
);
--> statement-breakpoint
ALTER TABLE "carrier_link_statuses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sms_accounts" (
	"tenant_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"host" text NOT NULL,
	"port" integer NOT NULL,
	"transport" text DEFAULT 'tls' NOT NULL,
	"system_id" text NOT NULL,
	"encrypted_password" text NOT NULL,
	"max_segments_per_second" integer DEFAULT 10 NOT NULL,
	"ca_certificate" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "sms_accounts" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "trunks" (
	"tenant_id" uuid PRIMARY KEY DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"host" text NOT NULL,
	"port" integer,
	"secondary_host" text,
	"secondary_port" integer,
	"transport" text DEFAULT 'tls' NOT NULL,
	"media_encryption" text DEFAULT 'srtp' NOT NULL,
	"inbound_addresses" text[] DEFAULT '{}' NOT NULL,
	"username" text,
	"encrypted_password" text,
	"registration_enabled" boolean DEFAULT false NOT NULL,
	"ca_certificate" text,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "trunks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customer_phones" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"e164" text NOT NULL,
	"customer_id" uuid NOT NULL,
	"position" integer NOT NULL,
	CONSTRAINT "customer_phones_tenant_id_e164_pk" PRIMARY KEY("tenant_id","e164")
);
--> statement-breakpoint
ALTER TABLE "customer_phones" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customer_search_terms" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"term" text COLLATE "C" NOT NULL,
	"search_name" text COLLATE "C" NOT NULL,
	CONSTRAINT "customer_search_terms_tenant_id_customer_id_term_pk" PRIMARY KEY("tenant_id","customer_id","term")
);
--> statement-breakpoint
ALTER TABLE "customer_search_terms" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customers" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"name" text NOT NULL,
	"email" text,
	"version" integer DEFAULT 1 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "customers_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "customers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "notes" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"customer_id" uuid NOT NULL,
	"author_agent_id" uuid NOT NULL,
	"body" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "notes_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "notes" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "device_registrations" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"platform" text NOT NULL,
	"model" text NOT NULL,
	"app_version" text NOT NULL,
	"kind" text NOT NULL,
	"push_token" text NOT NULL,
	"public_key" text DEFAULT '' NOT NULL,
	"auth_secret" text DEFAULT '' NOT NULL,
	"updated_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"last_push_at" timestamp (3) with time zone,
	"last_push_failure" text,
	CONSTRAINT "device_registrations_tenant_id_id_pk" PRIMARY KEY("tenant_id","id"),
	CONSTRAINT "device_registrations_session_unique" UNIQUE("tenant_id","session_id","kind")
);
--> statement-breakpoint
ALTER TABLE "device_registrations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "ring_tests" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"scheduled_at" timestamp (3) with time zone NOT NULL,
	"sent_at" timestamp (3) with time zone,
	"time_to_ring_ms" integer,
	"failure" text,
	CONSTRAINT "ring_tests_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "ring_tests" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "diagnostic_bundles" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"call_id" uuid,
	"note" text,
	"file_key" text NOT NULL,
	"size_bytes" integer NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "diagnostic_bundles_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "diagnostic_bundles" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customer_import_batches" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"import_id" uuid NOT NULL,
	"batch_index" integer NOT NULL,
	"parsed_rows" json NOT NULL,
	"planned_rows" json,
	CONSTRAINT "customer_import_batches_tenant_id_import_id_batch_index_pk" PRIMARY KEY("tenant_id","import_id","batch_index")
);
--> statement-breakpoint
ALTER TABLE "customer_import_batches" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "customer_imports" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"status" text DEFAULT 'running' NOT NULL,
	"batch_count" integer NOT NULL,
	"row_count" integer NOT NULL,
	"processed_row_count" integer DEFAULT 0 NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "customer_imports_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "customer_imports" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "busy_agents" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"session_id" uuid NOT NULL,
	"call_id" uuid NOT NULL,
	"task_id" text NOT NULL,
	CONSTRAINT "busy_agents_tenant_id_agent_id_pk" PRIMARY KEY("tenant_id","agent_id")
);
--> statement-breakpoint
ALTER TABLE "busy_agents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "call_invitations" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"id" uuid NOT NULL,
	"task_id" text NOT NULL,
	"agent_id" uuid,
	"queue_id" uuid,
	"excluded_agent_ids" uuid[] DEFAULT '{}' NOT NULL,
	"details" jsonb NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_invitations_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "call_invitations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "call_offers" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	"offer_id" uuid NOT NULL,
	"invitation_id" uuid NOT NULL,
	"task_id" text NOT NULL,
	"expires_at" timestamp (3) with time zone NOT NULL,
	CONSTRAINT "call_offers_tenant_id_agent_id_pk" PRIMARY KEY("tenant_id","agent_id")
);
--> statement-breakpoint
ALTER TABLE "call_offers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "live_tasks" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"id" text NOT NULL,
	"node_id" uuid NOT NULL,
	"carrier_leg_count" integer DEFAULT 1 NOT NULL,
	"voicemail_file_key" text,
	CONSTRAINT "live_tasks_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "live_tasks" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "conversations" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"customer_id" uuid,
	"customer_e164" text NOT NULL,
	"number_id" uuid NOT NULL,
	"last_author_agent_id" uuid,
	"last_activity_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	"unread_count" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "conversations_tenant_id_id_pk" PRIMARY KEY("tenant_id","id"),
	CONSTRAINT "conversations_thread_unique" UNIQUE("tenant_id","customer_e164","number_id")
);
--> statement-breakpoint
ALTER TABLE "conversations" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "inbound_segments" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"number_id" uuid NOT NULL,
	"customer_e164" text NOT NULL,
	"reference" integer NOT NULL,
	"segment_count" integer NOT NULL,
	"sequence" integer NOT NULL,
	"encoding" text NOT NULL,
	"payload_hex" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "inbound_segments_pk" PRIMARY KEY("tenant_id","number_id","customer_e164","reference","segment_count","sequence")
);
--> statement-breakpoint
ALTER TABLE "inbound_segments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "messages" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"conversation_id" uuid NOT NULL,
	"direction" text NOT NULL,
	"author_agent_id" uuid,
	"body" text NOT NULL,
	"status" text NOT NULL,
	"failure_reason" text,
	"provider_id" text,
	"revision" integer DEFAULT 1 NOT NULL,
	"submit_started_at" timestamp (3) with time zone,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "messages_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "messages" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "outbound_segments" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"provider_id" text NOT NULL,
	"message_id" uuid,
	"outcome" text,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "outbound_segments_tenant_id_provider_id_pk" PRIMARY KEY("tenant_id","provider_id")
);
--> statement-breakpoint
ALTER TABLE "outbound_segments" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "sms_opt_outs" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"customer_e164" text NOT NULL,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "sms_opt_outs_tenant_id_customer_e164_pk" PRIMARY KEY("tenant_id","customer_e164")
);
--> statement-breakpoint
ALTER TABLE "sms_opt_outs" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "leases" (
	"name" text PRIMARY KEY NOT NULL,
	"node_id" uuid NOT NULL
);
--> statement-breakpoint
CREATE TABLE "nodes" (
	"id" uuid PRIMARY KEY NOT NULL,
	"url" text NOT NULL,
	"job_pool_id" text NOT NULL,
	"heartbeat_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
CREATE TABLE "daily_call_sums" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"starts_at" timestamp (3) with time zone NOT NULL,
	"ends_at" timestamp (3) with time zone NOT NULL,
	"dimension" text NOT NULL,
	"key" text NOT NULL,
	"answered_count" integer NOT NULL,
	"missed_count" integer NOT NULL,
	"outbound_count" integer NOT NULL,
	"handled_count" integer NOT NULL,
	"scored_count" integer NOT NULL,
	"total_wait_sec" double precision,
	"total_handling_sec" double precision,
	"total_mos" double precision,
	CONSTRAINT "daily_call_sums_pk" PRIMARY KEY("tenant_id","starts_at","ends_at","dimension","key")
);
--> statement-breakpoint
ALTER TABLE "daily_call_sums" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "agents" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"email" text NOT NULL,
	"display_name" text NOT NULL,
	"role" text DEFAULT 'agent' NOT NULL,
	"status" text DEFAULT 'active' NOT NULL,
	"availability" text DEFAULT 'available' NOT NULL,
	"password_hash" text,
	"default_region" text,
	"default_number_id" uuid,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL,
	CONSTRAINT "agents_tenant_id_id_pk" PRIMARY KEY("tenant_id","id"),
	CONSTRAINT "agents_email_unique" UNIQUE("email")
);
--> statement-breakpoint
ALTER TABLE "agents" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "canned_responses" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"title" text NOT NULL,
	"file_key" text NOT NULL,
	"duration_ms" integer NOT NULL,
	"active" boolean DEFAULT true NOT NULL,
	CONSTRAINT "canned_responses_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "canned_responses" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "queue_members" (
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"queue_id" uuid NOT NULL,
	"agent_id" uuid NOT NULL,
	CONSTRAINT "queue_members_tenant_id_queue_id_agent_id_pk" PRIMARY KEY("tenant_id","queue_id","agent_id")
);
--> statement-breakpoint
ALTER TABLE "queue_members" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "queues" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"name" text NOT NULL,
	"max_wait_sec" integer DEFAULT 30 NOT NULL,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "queues_tenant_id_id_pk" PRIMARY KEY("tenant_id","id")
);
--> statement-breakpoint
ALTER TABLE "queues" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tenant_numbers" (
	"id" uuid DEFAULT gen_random_uuid() NOT NULL,
	"tenant_id" uuid DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"e164" text NOT NULL,
	"label" text NOT NULL,
	"binding" text NOT NULL,
	"bound_agent_id" uuid,
	"queue_id" uuid,
	"sms_capable" boolean DEFAULT false NOT NULL,
	"opening_hours" jsonb,
	"voicemail_enabled" boolean DEFAULT false NOT NULL,
	"greeting_file_key" text,
	"removed_at" timestamp (3) with time zone,
	CONSTRAINT "tenant_numbers_tenant_id_id_pk" PRIMARY KEY("tenant_id","id"),
	CONSTRAINT "tenant_numbers_binding_check" CHECK ((binding = 'agent') = (bound_agent_id is not null) and (binding = 'queue') = (queue_id is not null))
);
--> statement-breakpoint
ALTER TABLE "tenant_numbers" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
CREATE TABLE "tenants" (
	"id" uuid PRIMARY KEY DEFAULT nullif(current_setting('jackfield.tenant_id', true), '')::uuid NOT NULL,
	"name" text NOT NULL,
	"default_region" text NOT NULL,
	"time_zone" text DEFAULT 'UTC' NOT NULL,
	"phone_codec" text DEFAULT 'opus' NOT NULL,
	"allow_premium_rate" boolean DEFAULT false NOT NULL,
	"allowed_countries" text[] DEFAULT '{}' NOT NULL,
	"max_concurrent_calls" integer,
	"created_at" timestamp (3) with time zone DEFAULT now() NOT NULL
);
--> statement-breakpoint
ALTER TABLE "tenants" ENABLE ROW LEVEL SECURITY;--> statement-breakpoint
ALTER TABLE "account_codes" ADD CONSTRAINT "account_codes_agent_fk" FOREIGN KEY ("tenant_id","agent_id") REFERENCES "public"."agents"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sessions" ADD CONSTRAINT "sessions_agent_fk" FOREIGN KEY ("tenant_id","agent_id") REFERENCES "public"."agents"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "audit_entries" ADD CONSTRAINT "audit_entries_actor_fk" FOREIGN KEY ("tenant_id","actor_agent_id") REFERENCES "public"."agents"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_events" ADD CONSTRAINT "call_events_call_fk" FOREIGN KEY ("tenant_id","call_id") REFERENCES "public"."call_records"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_quality_samples" ADD CONSTRAINT "call_quality_samples_call_fk" FOREIGN KEY ("tenant_id","call_id") REFERENCES "public"."call_records"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_records" ADD CONSTRAINT "call_records_number_fk" FOREIGN KEY ("tenant_id","number_id") REFERENCES "public"."tenant_numbers"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_records" ADD CONSTRAINT "call_records_queue_fk" FOREIGN KEY ("tenant_id","queue_id") REFERENCES "public"."queues"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_records" ADD CONSTRAINT "call_records_customer_fk" FOREIGN KEY ("tenant_id","customer_id") REFERENCES "public"."customers"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_records" ADD CONSTRAINT "call_records_agent_fk" FOREIGN KEY ("tenant_id","agent_id") REFERENCES "public"."agents"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_records" ADD CONSTRAINT "call_records_follow_up_fk" FOREIGN KEY ("tenant_id","follow_up_call_id") REFERENCES "public"."call_records"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "carrier_link_statuses" ADD CONSTRAINT "carrier_link_statuses_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_accounts" ADD CONSTRAINT "sms_accounts_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "trunks" ADD CONSTRAINT "trunks_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_phones" ADD CONSTRAINT "customer_phones_customer_fk" FOREIGN KEY ("tenant_id","customer_id") REFERENCES "public"."customers"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customers" ADD CONSTRAINT "customers_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_customer_fk" FOREIGN KEY ("tenant_id","customer_id") REFERENCES "public"."customers"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "notes" ADD CONSTRAINT "notes_author_fk" FOREIGN KEY ("tenant_id","author_agent_id") REFERENCES "public"."agents"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_registrations" ADD CONSTRAINT "device_registrations_agent_fk" FOREIGN KEY ("tenant_id","agent_id") REFERENCES "public"."agents"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "device_registrations" ADD CONSTRAINT "device_registrations_session_fk" FOREIGN KEY ("tenant_id","session_id") REFERENCES "public"."sessions"("tenant_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "ring_tests" ADD CONSTRAINT "ring_tests_session_fk" FOREIGN KEY ("tenant_id","session_id") REFERENCES "public"."sessions"("tenant_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diagnostic_bundles" ADD CONSTRAINT "diagnostic_bundles_agent_fk" FOREIGN KEY ("tenant_id","agent_id") REFERENCES "public"."agents"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "diagnostic_bundles" ADD CONSTRAINT "diagnostic_bundles_call_fk" FOREIGN KEY ("tenant_id","call_id") REFERENCES "public"."call_records"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_import_batches" ADD CONSTRAINT "customer_import_batches_import_fk" FOREIGN KEY ("tenant_id","import_id") REFERENCES "public"."customer_imports"("tenant_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "customer_imports" ADD CONSTRAINT "customer_imports_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "busy_agents" ADD CONSTRAINT "busy_agents_task_fk" FOREIGN KEY ("tenant_id","task_id") REFERENCES "public"."live_tasks"("tenant_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_invitations" ADD CONSTRAINT "call_invitations_task_fk" FOREIGN KEY ("tenant_id","task_id") REFERENCES "public"."live_tasks"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "call_offers" ADD CONSTRAINT "call_offers_invitation_fk" FOREIGN KEY ("tenant_id","invitation_id") REFERENCES "public"."call_invitations"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_customer_fk" FOREIGN KEY ("tenant_id","customer_id") REFERENCES "public"."customers"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_number_fk" FOREIGN KEY ("tenant_id","number_id") REFERENCES "public"."tenant_numbers"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "conversations" ADD CONSTRAINT "conversations_author_fk" FOREIGN KEY ("tenant_id","last_author_agent_id") REFERENCES "public"."agents"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "inbound_segments" ADD CONSTRAINT "inbound_segments_number_fk" FOREIGN KEY ("tenant_id","number_id") REFERENCES "public"."tenant_numbers"("tenant_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_conversation_fk" FOREIGN KEY ("tenant_id","conversation_id") REFERENCES "public"."conversations"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "messages" ADD CONSTRAINT "messages_author_fk" FOREIGN KEY ("tenant_id","author_agent_id") REFERENCES "public"."agents"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbound_segments" ADD CONSTRAINT "outbound_segments_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "outbound_segments" ADD CONSTRAINT "outbound_segments_message_fk" FOREIGN KEY ("tenant_id","message_id") REFERENCES "public"."messages"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "sms_opt_outs" ADD CONSTRAINT "sms_opt_outs_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "leases" ADD CONSTRAINT "leases_node_id_nodes_id_fk" FOREIGN KEY ("node_id") REFERENCES "public"."nodes"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "daily_call_sums" ADD CONSTRAINT "daily_call_sums_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agents" ADD CONSTRAINT "agents_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "agents" ADD CONSTRAINT "agents_default_number_fk" FOREIGN KEY ("tenant_id","default_number_id") REFERENCES "public"."tenant_numbers"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "canned_responses" ADD CONSTRAINT "canned_responses_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queue_members" ADD CONSTRAINT "queue_members_queue_fk" FOREIGN KEY ("tenant_id","queue_id") REFERENCES "public"."queues"("tenant_id","id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queue_members" ADD CONSTRAINT "queue_members_agent_fk" FOREIGN KEY ("tenant_id","agent_id") REFERENCES "public"."agents"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "queues" ADD CONSTRAINT "queues_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tenant_numbers" ADD CONSTRAINT "tenant_numbers_tenant_id_tenants_id_fk" FOREIGN KEY ("tenant_id") REFERENCES "public"."tenants"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tenant_numbers" ADD CONSTRAINT "tenant_numbers_agent_fk" FOREIGN KEY ("tenant_id","bound_agent_id") REFERENCES "public"."agents"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "tenant_numbers" ADD CONSTRAINT "tenant_numbers_queue_fk" FOREIGN KEY ("tenant_id","queue_id") REFERENCES "public"."queues"("tenant_id","id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "sessions_agent_idx" ON "sessions" USING btree ("agent_id");--> statement-breakpoint
CREATE INDEX "audit_entries_at_idx" ON "audit_entries" USING btree ("tenant_id","at","id");--> statement-breakpoint
CREATE INDEX "call_records_task_idx" ON "call_records" USING btree ("tenant_id","task_id");--> statement-breakpoint
CREATE INDEX "call_records_started_idx" ON "call_records" USING btree ("tenant_id","started_at","id");--> statement-breakpoint
CREATE INDEX "call_records_agent_idx" ON "call_records" USING btree ("tenant_id","agent_id","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "call_records_queue_idx" ON "call_records" USING btree ("tenant_id","queue_id","last_activity_at","id") WHERE queue_id is not null;--> statement-breakpoint
CREATE INDEX "call_records_agent_missed_idx" ON "call_records" USING btree ("tenant_id","agent_id","last_activity_at","id") WHERE state = 'missed';--> statement-breakpoint
CREATE INDEX "call_records_queue_missed_idx" ON "call_records" USING btree ("tenant_id","queue_id","last_activity_at","id") WHERE state = 'missed';--> statement-breakpoint
CREATE INDEX "call_records_unowned_missed_idx" ON "call_records" USING btree ("tenant_id","last_activity_at","id") WHERE state = 'missed' and agent_id is null and queue_id is null;--> statement-breakpoint
CREATE INDEX "call_records_agent_started_idx" ON "call_records" USING btree ("tenant_id","agent_id","started_at","id");--> statement-breakpoint
CREATE INDEX "call_records_number_started_idx" ON "call_records" USING btree ("tenant_id","number_id","started_at","id");--> statement-breakpoint
CREATE INDEX "call_records_customer_idx" ON "call_records" USING btree ("tenant_id","customer_id","started_at","id");--> statement-breakpoint
CREATE INDEX "call_records_customer_e164_idx" ON "call_records" USING btree ("tenant_id","customer_e164","started_at","id");--> statement-breakpoint
CREATE INDEX "customer_phones_customer_idx" ON "customer_phones" USING btree ("tenant_id","customer_id");--> statement-breakpoint
CREATE INDEX "customer_search_terms_term_idx" ON "customer_search_terms" USING btree ("tenant_id","term","search_name","customer_id");--> statement-breakpoint
CREATE INDEX "customers_email_idx" ON "customers" USING btree ("tenant_id","email") WHERE email is not null;--> statement-breakpoint
CREATE INDEX "notes_customer_idx" ON "notes" USING btree ("tenant_id","customer_id","created_at","id");--> statement-breakpoint
CREATE INDEX "device_registrations_agent_idx" ON "device_registrations" USING btree ("agent_id");--> statement-breakpoint
CREATE INDEX "device_registrations_token_idx" ON "device_registrations" USING btree ("push_token");--> statement-breakpoint
CREATE INDEX "ring_tests_session_idx" ON "ring_tests" USING btree ("tenant_id","session_id","scheduled_at");--> statement-breakpoint
CREATE INDEX "diagnostic_bundles_created_idx" ON "diagnostic_bundles" USING btree ("tenant_id","created_at","id");--> statement-breakpoint
CREATE INDEX "busy_agents_task_idx" ON "busy_agents" USING btree ("tenant_id","task_id");--> statement-breakpoint
CREATE INDEX "call_invitations_task_idx" ON "call_invitations" USING btree ("tenant_id","task_id");--> statement-breakpoint
CREATE INDEX "call_offers_invitation_idx" ON "call_offers" USING btree ("tenant_id","invitation_id");--> statement-breakpoint
CREATE INDEX "live_tasks_node_idx" ON "live_tasks" USING btree ("node_id");--> statement-breakpoint
CREATE INDEX "conversations_number_idx" ON "conversations" USING btree ("tenant_id","number_id","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "conversations_author_idx" ON "conversations" USING btree ("tenant_id","number_id","last_author_agent_id","last_activity_at","id");--> statement-breakpoint
CREATE INDEX "conversations_unread_idx" ON "conversations" USING btree ("tenant_id","number_id","last_author_agent_id") WHERE unread_count > 0;--> statement-breakpoint
CREATE INDEX "conversations_customer_idx" ON "conversations" USING btree ("tenant_id","customer_id");--> statement-breakpoint
CREATE INDEX "messages_conversation_idx" ON "messages" USING btree ("tenant_id","conversation_id","created_at","id");--> statement-breakpoint
CREATE INDEX "messages_outbox_idx" ON "messages" USING btree ("tenant_id","created_at") WHERE status = 'queued';--> statement-breakpoint
CREATE INDEX "outbound_segments_message_idx" ON "outbound_segments" USING btree ("tenant_id","message_id");--> statement-breakpoint
CREATE INDEX "outbound_segments_created_idx" ON "outbound_segments" USING btree ("tenant_id","created_at");--> statement-breakpoint
CREATE INDEX "queue_members_agent_idx" ON "queue_members" USING btree ("tenant_id","agent_id");--> statement-breakpoint
CREATE UNIQUE INDEX "tenant_numbers_e164_unique" ON "tenant_numbers" USING btree ("e164") WHERE removed_at is null;--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "account_codes" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "sessions" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "cross_tenant_lookup" ON "sessions" AS PERMISSIVE FOR SELECT TO public USING (current_setting('jackfield.cross_tenant_lookup', true) = 'on');--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "audit_entries" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "call_events" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "call_quality_samples" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "call_records" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "carrier_link_statuses" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "sms_accounts" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "cross_tenant_lookup" ON "sms_accounts" AS PERMISSIVE FOR SELECT TO public USING (current_setting('jackfield.cross_tenant_lookup', true) = 'on');--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "trunks" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "cross_tenant_lookup" ON "trunks" AS PERMISSIVE FOR SELECT TO public USING (current_setting('jackfield.cross_tenant_lookup', true) = 'on');--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "customer_phones" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "customer_search_terms" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "customers" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "notes" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "device_registrations" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "cross_tenant_lookup" ON "device_registrations" AS PERMISSIVE FOR SELECT TO public USING (current_setting('jackfield.cross_tenant_lookup', true) = 'on');--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "ring_tests" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "diagnostic_bundles" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "customer_import_batches" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "customer_imports" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "busy_agents" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "call_invitations" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "call_offers" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "live_tasks" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "cross_tenant_lookup" ON "live_tasks" AS PERMISSIVE FOR SELECT TO public USING (current_setting('jackfield.cross_tenant_lookup', true) = 'on');--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "conversations" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "inbound_segments" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "messages" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "outbound_segments" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "sms_opt_outs" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "daily_call_sums" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "agents" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "cross_tenant_lookup" ON "agents" AS PERMISSIVE FOR SELECT TO public USING (current_setting('jackfield.cross_tenant_lookup', true) = 'on');--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "canned_responses" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "queue_members" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "queues" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "tenant_numbers" AS PERMISSIVE FOR ALL TO public USING ("tenant_id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "cross_tenant_lookup" ON "tenant_numbers" AS PERMISSIVE FOR SELECT TO public USING (current_setting('jackfield.cross_tenant_lookup', true) = 'on');--> statement-breakpoint
CREATE POLICY "tenant_isolation" ON "tenants" AS PERMISSIVE FOR ALL TO public USING ("id" = (select nullif(current_setting('jackfield.tenant_id', true), '')::uuid));--> statement-breakpoint
CREATE POLICY "cross_tenant_lookup" ON "tenants" AS PERMISSIVE FOR SELECT TO public USING (current_setting('jackfield.cross_tenant_lookup', true) = 'on');