CREATE TABLE "tokens" (
	"hash" text PRIMARY KEY NOT NULL,
	"user_id" uuid NOT NULL,
	"expires_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "users" (
	"id" uuid PRIMARY KEY DEFAULT gen_random_uuid() NOT NULL,
	"email" text NOT NULL,
	"password_hash" text NOT NULL,
	"recovery_hash" text NOT NULL,
	"created_at" timestamp with time zone NOT NULL,
	"last_seq" bigint DEFAULT 0 NOT NULL,
	"stored_bytes" integer DEFAULT 0 NOT NULL,
	CONSTRAINT "users_email_unique" UNIQUE("email")
);
--> statement-breakpoint
CREATE TABLE "model_intervals" (
	"model_id" text NOT NULL,
	"kind" text NOT NULL,
	"interval_km" integer,
	"interval_days" integer,
	CONSTRAINT "model_intervals_model_id_kind_pk" PRIMARY KEY("model_id","kind"),
	CONSTRAINT "model_intervals_kind" CHECK ("model_intervals"."kind" in ('basic', 'seasonal', 'brakePads', 'drivetrain', 'tires')),
	CONSTRAINT "model_intervals_km" CHECK ("model_intervals"."interval_km" between 10 and 100000),
	CONSTRAINT "model_intervals_days" CHECK ("model_intervals"."interval_days" between 1 and 3650),
	CONSTRAINT "model_intervals_km_or_days" CHECK (num_nonnulls("model_intervals"."interval_km", "model_intervals"."interval_days") > 0)
);
--> statement-breakpoint
CREATE TABLE "model_products" (
	"model_id" text NOT NULL,
	"product_id" text NOT NULL,
	CONSTRAINT "model_products_model_id_product_id_pk" PRIMARY KEY("model_id","product_id"),
	CONSTRAINT "model_products_product_id" CHECK (char_length("model_products"."product_id") between 1 and 64 and "model_products"."product_id" !~ '^[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]|[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]$')
);
--> statement-breakpoint
CREATE TABLE "models" (
	"id" text PRIMARY KEY NOT NULL,
	"brand" text DEFAULT '' NOT NULL,
	"name" text NOT NULL,
	"warranty_months_frame" integer NOT NULL,
	"warranty_months_battery" integer NOT NULL,
	"battery_wh" integer NOT NULL,
	"booking_url" text,
	"retired" boolean DEFAULT false NOT NULL,
	CONSTRAINT "models_id" CHECK (char_length("models"."id") between 1 and 64 and "models"."id" !~ '^[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]|[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]$'),
	CONSTRAINT "models_brand" CHECK (char_length("models"."brand") between 0 and 80 and "models"."brand" !~ '^[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]|[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]$'),
	CONSTRAINT "models_name" CHECK (char_length("models"."name") between 1 and 80 and "models"."name" !~ '^[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]|[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]$'),
	CONSTRAINT "models_warranty_months_frame" CHECK ("models"."warranty_months_frame" between 0 and 600),
	CONSTRAINT "models_warranty_months_battery" CHECK ("models"."warranty_months_battery" between 0 and 600),
	CONSTRAINT "models_battery_wh" CHECK ("models"."battery_wh" between 100 and 2000),
	CONSTRAINT "models_booking_url" CHECK (char_length("models"."booking_url") between 0 and 2000 and "models"."booking_url" !~ '^[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]|[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]$')
);
--> statement-breakpoint
CREATE TABLE "registrations" (
	"serial" text PRIMARY KEY NOT NULL,
	"model_id" text NOT NULL,
	"sale_date" date NOT NULL,
	CONSTRAINT "registrations_serial" CHECK ("registrations"."serial" ~ '^[A-Z0-9][A-Z0-9._-]{2,39}$'),
	CONSTRAINT "registrations_sale_date" CHECK ("registrations"."sale_date" between '1990-01-01' and '9999-12-31')
);
--> statement-breakpoint
CREATE TABLE "database_purpose" (
	"only_row" boolean PRIMARY KEY DEFAULT true NOT NULL,
	"purpose" text NOT NULL,
	CONSTRAINT "database_purpose_has_one_row" CHECK ("database_purpose"."only_row")
);
--> statement-breakpoint
CREATE TABLE "attempt_keys" (
	"key_hash" text PRIMARY KEY NOT NULL
);
--> statement-breakpoint
CREATE TABLE "orders" (
	"id" text PRIMARY KEY NOT NULL,
	"key_hash" text NOT NULL,
	"user_id" uuid,
	"account_deleted" boolean DEFAULT false NOT NULL,
	"lines" jsonb NOT NULL,
	"total_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"contact" jsonb,
	"address" jsonb,
	"state" text DEFAULT 'pending' NOT NULL,
	"return_url" text NOT NULL,
	"test_card" text,
	"payment_ref" text DEFAULT '' NOT NULL,
	"payment_page_url" text,
	"created_at" timestamp with time zone NOT NULL,
	"paid_at" timestamp with time zone,
	CONSTRAINT "orders_one_for_each_key" UNIQUE("key_hash"),
	CONSTRAINT "orders_state" CHECK ("orders"."state" in ('pending', 'paid', 'failed', 'cancelled')),
	CONSTRAINT "orders_paid_at" CHECK (("orders"."state" = 'paid') = ("orders"."paid_at" is not null))
);
--> statement-breakpoint
CREATE TABLE "demo_payments" (
	"ref" text PRIMARY KEY NOT NULL,
	"order_id" text NOT NULL,
	"total_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"status" text NOT NULL,
	"return_url" text NOT NULL,
	CONSTRAINT "demo_payments_one_for_each_order" UNIQUE("order_id")
);
--> statement-breakpoint
CREATE TABLE "product_images" (
	"name" text PRIMARY KEY NOT NULL,
	"content_type" text NOT NULL,
	"content" "bytea" NOT NULL
);
--> statement-breakpoint
CREATE TABLE "products" (
	"id" text PRIMARY KEY NOT NULL,
	"category" text NOT NULL,
	"name" text NOT NULL,
	"price_cents" bigint NOT NULL,
	"currency" text NOT NULL,
	"image_urls" text[] DEFAULT '{}' NOT NULL,
	"in_stock" boolean NOT NULL,
	"retired" boolean DEFAULT false NOT NULL,
	CONSTRAINT "products_id" CHECK (char_length("products"."id") between 1 and 64 and "products"."id" !~ '^[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]|[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]$'),
	CONSTRAINT "products_category" CHECK ("products"."category" in ('bikes', 'racks', 'locks', 'bags', 'tools')),
	CONSTRAINT "products_name" CHECK (char_length("products"."name") between 1 and 80 and "products"."name" !~ '^[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]|[\t-\r \u00a0\u1680\u2000-\u200a\u2028\u2029\u202f\u205f\u3000\ufeff]$'),
	CONSTRAINT "products_price_cents" CHECK ("products"."price_cents" between 1 and 1000000000000),
	CONSTRAINT "products_currency" CHECK ("products"."currency" ~ '^[A-Z]{3}$'),
	CONSTRAINT "products_image_urls" CHECK (cardinality("products"."image_urls") <= 8 and array_position("products"."image_urls", null) is null)
);
--> statement-breakpoint
CREATE TABLE "rate_windows" (
	"key" text PRIMARY KEY NOT NULL,
	"uses" integer NOT NULL,
	"ends_at" bigint NOT NULL
);
--> statement-breakpoint
CREATE TABLE "service_requests" (
	"id" uuid PRIMARY KEY NOT NULL,
	"user_id" uuid,
	"received_at" timestamp with time zone NOT NULL,
	"bike_id" uuid NOT NULL,
	"kind" text NOT NULL,
	"extra_kinds" text[] NOT NULL,
	"preferred_date" date NOT NULL,
	"contact_name" text NOT NULL,
	"contact_email" text NOT NULL,
	"contact_phone" text NOT NULL,
	"brand" text NOT NULL,
	"model" text NOT NULL,
	"serial" text,
	"odometer_km" double precision NOT NULL
);
--> statement-breakpoint
CREATE TABLE "records" (
	"user_id" uuid NOT NULL,
	"id" uuid NOT NULL,
	"type" text NOT NULL,
	"bike_id" uuid,
	"seq" bigint NOT NULL,
	"updated_at" bigint NOT NULL,
	"body" text,
	"clamped" text[],
	CONSTRAINT "records_id_user_id_type_pk" PRIMARY KEY("id","user_id","type")
);
--> statement-breakpoint
ALTER TABLE "tokens" ADD CONSTRAINT "tokens_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "model_intervals" ADD CONSTRAINT "model_intervals_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "model_products" ADD CONSTRAINT "model_products_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "registrations" ADD CONSTRAINT "registrations_model_id_models_id_fk" FOREIGN KEY ("model_id") REFERENCES "public"."models"("id") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_key_hash_attempt_keys_key_hash_fk" FOREIGN KEY ("key_hash") REFERENCES "public"."attempt_keys"("key_hash") ON DELETE no action ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "orders" ADD CONSTRAINT "orders_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE set null ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "service_requests" ADD CONSTRAINT "service_requests_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
ALTER TABLE "records" ADD CONSTRAINT "records_user_id_users_id_fk" FOREIGN KEY ("user_id") REFERENCES "public"."users"("id") ON DELETE cascade ON UPDATE no action;--> statement-breakpoint
CREATE INDEX "tokens_by_user" ON "tokens" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "orders_by_user" ON "orders" USING btree ("user_id","created_at");--> statement-breakpoint
CREATE INDEX "orders_by_payment" ON "orders" USING btree ("paid_at");--> statement-breakpoint
CREATE INDEX "orders_pending" ON "orders" USING btree ("created_at") WHERE "orders"."state" = 'pending';--> statement-breakpoint
CREATE INDEX "service_requests_by_user" ON "service_requests" USING btree ("user_id");--> statement-breakpoint
CREATE INDEX "service_requests_by_arrival" ON "service_requests" USING btree ("received_at");--> statement-breakpoint
CREATE INDEX "records_by_seq" ON "records" USING btree ("user_id","seq");