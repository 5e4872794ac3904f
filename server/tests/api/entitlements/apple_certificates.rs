//! A test certificate chain with the shape of the App Store's.

use base64::{Engine, engine::general_purpose::STANDARD};
use jsonwebtoken::{Algorithm, EncodingKey, Header};
use rcgen::{
    BasicConstraints, CertificateParams, CertifiedIssuer, CustomExtension, DnType, IsCa, KeyPair,
    PKCS_ECDSA_P256_SHA256, PKCS_ECDSA_P384_SHA384,
};
use serde_json::Value;

const INTERMEDIATE_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 2, 1];
const LEAF_OID: &[u64] = &[1, 2, 840, 113635, 100, 6, 11, 1];
const DER_NULL: [u8; 2] = [5, 0];

pub struct CertificateChain {
    /// Leaf, intermediate and root.
    pub certificates: [Vec<u8>; 3],
    pub leaf_key: KeyPair,
}

impl CertificateChain {
    pub fn generate() -> Self {
        Self::generate_with(|_, _| {})
    }

    /// `customize` receives the parameters of the intermediate and the leaf.
    pub fn generate_with(
        customize: impl FnOnce(&mut CertificateParams, &mut CertificateParams),
    ) -> Self {
        let mut intermediate_params = build_authority_params("Test Intermediate");
        intermediate_params.custom_extensions = vec![CustomExtension::from_oid_content(
            INTERMEDIATE_OID,
            DER_NULL.into(),
        )];
        let mut leaf_params = CertificateParams::default();
        leaf_params.custom_extensions =
            vec![CustomExtension::from_oid_content(LEAF_OID, DER_NULL.into())];
        customize(&mut intermediate_params, &mut leaf_params);

        let generate_authority_key = || KeyPair::generate_for(&PKCS_ECDSA_P384_SHA384).unwrap();
        let root = CertifiedIssuer::self_signed(
            build_authority_params("Test Root"),
            generate_authority_key(),
        )
        .unwrap();
        let intermediate =
            CertifiedIssuer::signed_by(intermediate_params, generate_authority_key(), &root)
                .unwrap();
        let leaf_key = generate_es256_key();
        let leaf = leaf_params.signed_by(&leaf_key, &intermediate).unwrap();
        Self {
            certificates: [leaf.der(), intermediate.der(), root.der()].map(|der| der.to_vec()),
            leaf_key,
        }
    }

    pub fn sign_payload(&self, payload: &Value) -> String {
        let mut header = Header::new(Algorithm::ES256);
        header.x5c = Some(
            self.certificates
                .iter()
                .map(|der| STANDARD.encode(der))
                .collect(),
        );
        jsonwebtoken::encode(
            &header,
            payload,
            &EncodingKey::from_ec_der(self.leaf_key.serialized_der()),
        )
        .unwrap()
    }
}

pub fn generate_es256_key() -> KeyPair {
    KeyPair::generate_for(&PKCS_ECDSA_P256_SHA256).unwrap()
}

fn build_authority_params(common_name: &str) -> CertificateParams {
    let mut params = CertificateParams::default();
    params
        .distinguished_name
        .push(DnType::CommonName, common_name);
    params.is_ca = IsCa::Ca(BasicConstraints::Unconstrained);
    params
}
