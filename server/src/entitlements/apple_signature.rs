//! Verifies the JWS format in which the App Store signs transactions and renewal information.

use std::time::Duration;

use anyhow::{Context, ensure};
use jsonwebtoken::{Algorithm, DecodingKey, Validation};
use rustls_pki_types::{CertificateDer, TrustAnchor, UnixTime};
use serde::{Deserialize, de::DeserializeOwned};
use webpki::{ALL_VERIFICATION_ALGS, EndEntityCert, ExtendedKeyUsageValidator, KeyPurposeIdIter};
use x509_parser::parse_x509_certificate;

/// Apple's root also issues developer certificates; these extensions mark the App Store's own.
const RECEIPT_SIGNING_EXTENSION: &str = "1.2.840.113635.100.6.11.1";
const INTERMEDIATE_EXTENSION: &str = "1.2.840.113635.100.6.2.1";

#[derive(Deserialize)]
#[serde(rename_all = "camelCase")]
struct SignedPayload<T> {
    /// Milliseconds since the Unix epoch.
    signed_date: u64,
    #[serde(flatten)]
    content: T,
}

pub struct AppleSignatureVerifier {
    roots: [TrustAnchor<'static>; 1],
}

impl AppleSignatureVerifier {
    pub fn new(root_certificate_der: &[u8]) -> anyhow::Result<Self> {
        let certificate = CertificateDer::from(root_certificate_der);
        Ok(Self {
            roots: [webpki::anchor_from_trusted_cert(&certificate)?.to_owned()],
        })
    }

    /// Returns the payload of `jws` if its certificate chained to the configured root when it was
    /// signed. The root in the `x5c` header is ignored.
    pub fn decode_payload<T: DeserializeOwned>(&self, jws: &str) -> anyhow::Result<T> {
        let header = jsonwebtoken::decode_header(jws).context("not a JWS")?;
        let chain = header.x5c_der()?.unwrap_or_default();
        let [leaf, intermediate, _root] = chain.as_slice() else {
            anyhow::bail!("x5c must have 3 certificates, received {}", chain.len());
        };

        let (_, leaf_certificate) = parse_x509_certificate(leaf)?;
        let key = DecodingKey::from_ec_der(&leaf_certificate.public_key().subject_public_key.data);
        let mut validation = Validation::new(Algorithm::ES256);
        validation.required_spec_claims.clear();
        let payload: SignedPayload<T> = jsonwebtoken::decode(jws, &key, &validation)?.claims;

        let signed_at = UnixTime::since_unix_epoch(Duration::from_millis(payload.signed_date));
        self.verify_chain(leaf, intermediate, signed_at)
            .context("certificate chain is not trusted")?;
        Ok(payload.content)
    }

    fn verify_chain(&self, leaf: &[u8], intermediate: &[u8], time: UnixTime) -> anyhow::Result<()> {
        require_extension(leaf, RECEIPT_SIGNING_EXTENSION)?;
        require_extension(intermediate, INTERMEDIATE_EXTENSION)?;
        let leaf = CertificateDer::from(leaf);
        let intermediates = [CertificateDer::from(intermediate)];
        let end_entity = EndEntityCert::try_from(&leaf)?;
        let path = end_entity.verify_for_usage(
            ALL_VERIFICATION_ALGS,
            &self.roots,
            &intermediates,
            time,
            AnyKeyUsage,
            None,
            None,
        )?;
        ensure!(
            path.intermediate_certificates().count() == 1,
            "the leaf was not issued by the intermediate"
        );
        Ok(())
    }
}

fn require_extension(certificate_der: &[u8], oid: &str) -> anyhow::Result<()> {
    let (_, certificate) = parse_x509_certificate(certificate_der)?;
    ensure!(
        certificate
            .extensions()
            .iter()
            .any(|extension| extension.oid.to_id_string() == oid),
        "certificate lacks extension {oid}"
    );
    Ok(())
}

/// The App Store's certificates state their purpose in the extensions above, not in a key usage.
struct AnyKeyUsage;

impl ExtendedKeyUsageValidator for AnyKeyUsage {
    fn validate(&self, _purposes: KeyPurposeIdIter<'_, '_>) -> Result<(), webpki::Error> {
        Ok(())
    }
}
